import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { SWITCH_LABELS } from '../../phone/switchLabels';
import { TEST_LOGINS } from '../../sample/testLogins';
import type { WorkbenchState } from '../workbenchState';
import { PhonePane } from './PhonePane';
import { callWorkbench } from './workbenchApi';

const POLL_INTERVAL_MS = 1000;
const LOGINS = [
  { label: 'Alex, the sample owner', email: TEST_LOGINS.owner.email },
  { label: 'Priya, a sample member', email: TEST_LOGINS.member.email },
  { label: 'A newcomer, with unpaired walls', email: null },
];

export function Workbench() {
  const [email, setEmail] = useState<string | null>(TEST_LOGINS.owner.email);
  const [enabledSwitches, setEnabledSwitches] = useState<string[]>([]);
  const { data: state, refetch } = useQuery({
    queryKey: ['state'],
    queryFn: () => callWorkbench<WorkbenchState>('/state'),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const { mutate: setControl } = useMutation({
    mutationFn: (body: { label: string; value: string }) => callWorkbench('/controls', body),
    onSuccess: () => refetch(),
  });
  if (!state) return null;

  function toggleSwitch(name: string) {
    setEnabledSwitches((names) =>
      names.includes(name) ? names.filter((other) => other !== name) : [...names, name],
    );
  }

  const scenario = email ? 'sample' : 'newcomer';
  return (
    <>
      <aside>
        <h1>Alcove workbench</h1>
        <h2>Test login</h2>
        {LOGINS.map((login) => (
          <label key={login.label}>
            <input
              type="radio"
              checked={login.email === email}
              onChange={() => setEmail(login.email)}
            />
            {login.label}
          </label>
        ))}
        <h2>Inbox</h2>
        {state.inbox.length === 0 && <small>Sign-in codes arrive here.</small>}
        {state.inbox.map(({ to, subject }) => (
          <p key={to + subject}>
            <strong>{subject}</strong> <small>{to}</small>
          </p>
        ))}
        <h2>Server</h2>
        {state.controls.map(({ label, hint, options, value }) => (
          <div key={label}>
            <label>
              {label}
              <select
                value={value}
                onChange={(event) => setControl({ label, value: event.target.value })}
              >
                {options.map((option) => (
                  <option key={option}>{option}</option>
                ))}
              </select>
            </label>
            {hint && <small>{hint}</small>}
          </div>
        ))}
        <h2>Phone</h2>
        {Object.entries(SWITCH_LABELS).map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={enabledSwitches.includes(name)}
              onChange={() => toggleSwitch(name)}
            />
            {label}
          </label>
        ))}
      </aside>
      <PhonePane {...state} email={email} enabledSwitches={enabledSwitches} />
      <div className="walls">
        {['calendar', 'frame'].map((type) => (
          <iframe
            key={scenario + type}
            title={`${type} wall`}
            src={`/wall.html?${new URLSearchParams({ api: state.apiUrl, scenario, type })}`}
            allow="microphone; autoplay"
          />
        ))}
      </div>
    </>
  );
}
