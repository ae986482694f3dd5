import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import './src/services/cleaners';
import { App } from './src/App';

// At once, so that the first screen is painted before Chromium stops to store the script's compiled code.
flushSync(() => createRoot(document.getElementById('root')!).render(<App />));
