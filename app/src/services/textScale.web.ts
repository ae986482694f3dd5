import { create } from 'zustand';

const usualRem = 16;

// Browsers announce no change of text size, so an unseen box one rem wide is watched.
const ruler = document.body.appendChild(document.createElement('div'));
ruler.style.cssText = 'position:fixed;width:1rem';
const measure = () => ({ scale: parseFloat(getComputedStyle(document.documentElement).fontSize) / usualRem });

const useRuler = create(measure);
new ResizeObserver(() => useRuler.setState(measure())).observe(ruler);

export const useTextScale = (): number => useRuler(({ scale }) => scale);
