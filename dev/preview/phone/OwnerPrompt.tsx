import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { FakeOwnerCheck } from '../../../test/fakes/ownerCheck';
import './ownerPrompt.css';

/** Stands in for the system's Face ID, fingerprint and passcode prompt. */
export function OwnerPrompt({ ownerCheck }: { ownerCheck: FakeOwnerCheck }): ReactElement | null {
  const prompt = useStore(ownerCheck.prompt);
  return (
    prompt && (
      <div className="owner-prompt">
        <div role="alertdialog" aria-modal aria-label={prompt.title}>
          <strong>{prompt.title}</strong>
          <p lang="en">Stand-in for Face ID or the passcode</p>
          <button onClick={() => prompt.answer(true)}>It’s me</button>
          <button onClick={() => prompt.answer(false)}>It’s someone else</button>
        </div>
      </div>
    )
  );
}
