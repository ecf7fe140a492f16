import Bluetooth from 'lucide-react/icons/bluetooth';
import Mic from 'lucide-react/icons/mic';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Device } from '../../rig/Device';

type PromptsProps = { device: Device };

/** What the system asks of the user while the app waits: words to hear, or the answer to a pairing. */
export function Prompts({ device }: PromptsProps): ReactElement | null {
  const { listening, request } = useStore(device.status);
  const [words, setWords] = useState('films about the sea');
  const { hid } = device.platform;

  if (listening) {
    return (
      <form
        className="card prompt"
        onSubmit={(event) => {
          event.preventDefault();
          device.say(words);
        }}
      >
        <h2>
          <Mic size={14} />
          The microphone is listening
        </h2>
        <input aria-label="Words to say" value={words} onChange={({ target }) => setWords(target.value)} />
        <button className="pill primary">Say it</button>
      </form>
    );
  }
  if (!request || hid.letsAppAnswerPairing) return null;
  return (
    <div className="card prompt" role="dialog" aria-label="System prompt">
      <h2>
        <Bluetooth size={14} />
        The system asks: pair with passkey {request.passkey}?
      </h2>
      <button type="button" className="pill" onClick={() => hid.answerSystemPrompt(false)}>
        Decline
      </button>
      <button type="button" className="pill primary" onClick={() => hid.answerSystemPrompt(true)}>
        Confirm
      </button>
    </div>
  );
}
