// The receipt rasterizer draws a copy of its SVG as an image, which preview.css does not reach. Without named
// fonts, Chromium on Linux falls back to Noto Sans Grantha, which has two Tamil letters, and draws the rest as boxes.
new MutationObserver(records => {
  const texts = records
    .flatMap(record => [...record.addedNodes])
    .flatMap(node =>
      node instanceof Element ? [...node.querySelectorAll('text')] : [],
    );
  for (const text of texts) {
    text.style.fontFamily =
      getComputedStyle(text).getPropertyValue('--android-fonts');
  }
}).observe(document.body, {childList: true, subtree: true});
