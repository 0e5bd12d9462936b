import { useEffect, useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';

import { systemPrompts } from '../browser/system-prompts';

export function SystemDialog(): ReactNode {
  const [prompt] = useSyncExternalStore(systemPrompts.subscribe, systemPrompts.get).waiting;

  useEffect(() => {
    document.getElementById('root')?.toggleAttribute('inert', prompt !== undefined);
  }, [prompt]);

  if (!prompt) return null;
  return (
    <div className="system-veil">
      <div className="system-dialog" role="alertdialog" aria-label={prompt.title}>
        <h2>{prompt.title}</h2>
        <p>{prompt.message}</p>
        <div>
          {prompt.buttons.map(({ label, press }, index) => (
            <button key={label} onClick={press} autoFocus={index === prompt.buttons.length - 1}>
              {label}
            </button>
          ))}
        </div>
      </div>
    </div>
  );
}
