import type { Session } from '@alcove/shared/contract/auth';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { buildPhoneUrl } from '../../phoneUrl';
import type { WorkbenchState } from '../workbenchState';
import { SpeechForm } from './SpeechForm';
import { callWorkbench } from './workbenchApi';

interface PhonePaneProps extends Pick<WorkbenchState, 'apiUrl' | 'phoneOrigin'> {
  /** A test login's address, or null for a phone that starts signed out. */
  email: string | null;
  enabledSwitches: string[];
}

export function PhonePane({ apiUrl, phoneOrigin, email, enabledSwitches }: PhonePaneProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const { data: url } = useQuery({
    queryKey: ['phoneUrl', email],
    queryFn: async () => {
      const session = email ? await callWorkbench<Session>('/sessions', { email }) : undefined;
      return buildPhoneUrl({ phoneOrigin, apiUrl, session, pane: email ?? 'newcomer' });
    },
    staleTime: Infinity,
    gcTime: 0,
  });
  const sendSwitches = () => frameRef.current?.contentWindow?.postMessage({ enabledSwitches }, '*');
  useEffect(sendSwitches);

  return (
    <div>
      <iframe
        key={url}
        ref={frameRef}
        title="Phone"
        className="phone"
        src={url}
        allow="microphone; clipboard-write; autoplay"
        onLoad={sendSwitches}
      />
      <SpeechForm frameRef={frameRef} />
    </div>
  );
}
