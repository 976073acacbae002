@import 'tailwindcss' source('..');
@plugin '../../tailwindTheme.ts';

@theme {
  --font-sans:
    system-ui, 'Segoe UI', Roboto, 'Noto Sans', 'Noto Sans Devanagari',
    'Noto Sans Tamil', sans-serif;
  --animate-enter: enter 140ms ease-out;
  --animate-slide-in: slide-in 180ms ease-out;
  --animate-indeterminate: indeterminate 1.2s ease-in-out infinite;

  @keyframes enter {
    from {
      transform: translateY(6px);
    }
  }
  @keyframes slide-in {
    from {
      transform: translateX(-100%);
    }
  }
  @keyframes indeterminate {
    from {
      transform: translateX(-100%);
    }
    to {
      transform: translateX(300%);
    }
  }
}

@layer base {
  :root {
    --control-height: 2.5rem;
    /* Keeps a focused field clear of the sticky header and save bar. */
    scroll-padding-block: 6rem;
    scrollbar-color: --alpha(var(--color-secondary) / 40%) transparent;

    @media (pointer: coarse) {
      --control-height: 3rem;
    }
  }

  /* Radix locks scrolling with an inline <style>, which the Content-Security-Policy refuses. */
  body:has(> [data-modal-backdrop]) {
    @apply not-print:overflow-hidden;
  }

  /* A dialog's backdrop covers the page. Inheriting the value that Radix sets on <body> would restyle every element. */
  #root {
    pointer-events: auto;
  }

  * {
    @apply border-border;
    scrollbar-width: thin;
  }

  body {
    @apply bg-background text-sm text-foreground antialiased print:bg-white;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-accent-text;
  }

  button:enabled {
    @apply cursor-pointer;
  }

  /* Letter spacing breaks the joined letters of Devanagari and Tamil. */
  :not(:lang(en)) {
    letter-spacing: 0 !important;
  }

  @media print {
    body:has(> [data-print-root]) > :not([data-print-root]) {
      display: none !important;
    }
  }
}

@utility min-h-control {
  min-height: var(--control-height);
}

@utility size-control {
  width: var(--control-height);
  height: var(--control-height);
}

@layer components {
  .control {
    @apply min-h-control w-full min-w-0 rounded-control border border-secondary/40 bg-card px-3 text-foreground transition-[border-color];
    @apply placeholder:text-secondary hover:border-secondary disabled:opacity-60 pointer-coarse:text-base;
    @apply focus-visible:-outline-offset-1 aria-invalid:border-danger aria-invalid:outline-danger;
  }

  .caption {
    @apply text-xs font-extrabold tracking-wide uppercase;
  }

  .link {
    @apply font-semibold text-accent-text underline underline-offset-2;
  }

  .popup {
    @apply z-50 rounded-control border bg-card p-1.5 shadow-xl shadow-black/25 motion-safe:animate-enter;
  }

  /* The text moves toward the foreground color, which keeps a contrast of 4.5:1 on the tint. */
  .tinted {
    background-color: color-mix(in srgb, var(--tone) 14%, var(--color-card));
    color: color-mix(in srgb, var(--tone) 78%, var(--color-foreground));
  }
}
