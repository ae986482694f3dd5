/** A browser's Back belongs to its history, so Escape stands in, unless a dialog is open to take it. */
export function onBackButton(handle: () => void): () => void {
  const onKey = ({ key }: KeyboardEvent) => {
    if (key === 'Escape' && !document.querySelector('[aria-modal]')) handle();
  };
  document.addEventListener('keydown', onKey);
  return () => document.removeEventListener('keydown', onKey);
}
