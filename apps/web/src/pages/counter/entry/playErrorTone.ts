const FREQUENCY_HZ = 220;
const DURATION_SECONDS = 0.25;
const GAIN = 0.15;

let audioContext: AudioContext | undefined;

/** A scanner beeps for every code that it reads, so a refused code needs a sound of its own. */
export function playErrorTone(): void {
  audioContext ??= new AudioContext();
  const oscillator = new OscillatorNode(audioContext, {
    type: 'square',
    frequency: FREQUENCY_HZ,
  });
  oscillator
    .connect(new GainNode(audioContext, {gain: GAIN}))
    .connect(audioContext.destination);
  oscillator.start();
  oscillator.stop(audioContext.currentTime + DURATION_SECONDS);
}
