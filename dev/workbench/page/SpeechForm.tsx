import { useEffect, useState, type RefObject } from 'react';

/** Stands in for a phone's microphone and speaker. */
export function SpeechForm({ frameRef }: { frameRef: RefObject<HTMLIFrameElement | null> }) {
  const [spokenReply, setSpokenReply] = useState('');

  useEffect(() => {
    const showReply = ({ source, data }: MessageEvent<{ spokenReply?: string } | null>) => {
      if (source === frameRef.current?.contentWindow && data?.spokenReply)
        setSpokenReply(data.spokenReply);
    };
    addEventListener('message', showReply);
    return () => removeEventListener('message', showReply);
  }, [frameRef]);

  const sendUtterance = (form: FormData) =>
    frameRef.current?.contentWindow?.postMessage({ utterance: form.get('utterance') }, '*');

  return (
    <form className="speech" action={sendUtterance}>
      <input
        name="utterance"
        aria-label="Words to say to the phone"
        placeholder="Type, press Say, then tap the assistant’s mic"
      />
      <button>Say</button>
      <output>{spokenReply && `Phone said: ${spokenReply}`}</output>
    </form>
  );
}
