import './styles/stage.css';
import './styles/controls.css';
import './styles/calendar.css';

import { createRoot } from 'react-dom/client';

import { colors } from '@/styles/colors';

import { DevPanel } from './dev-panel';
import { SystemDialog } from './system-dialog';

/** Draws the panel and the system's dialogs in a React root of their own, beside the app's. */
export function mountPanel(): void {
  for (const [name, color] of Object.entries(colors)) {
    document.body.style.setProperty(`--${name}`, color);
  }
  const host = document.body.appendChild(document.createElement('div'));
  host.id = 'dev';
  createRoot(host).render(
    <>
      <SystemDialog />
      <DevPanel />
    </>,
  );
}
