// Lists everything that the walker hears and feels.
import { format } from 'date-fns/format';
import { useEffect, useRef, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Utterance } from '../devices/phoneState';
import type { Simulation } from '../simulation';

interface LogEntry {
  timeMs: number;
  text: string;
  note?: string;
}

interface LogProps {
  name: string;
  entries: LogEntry[];
}

function Log({ name, entries }: LogProps): ReactElement {
  const logRef = useRef<HTMLDivElement>(null);
  useEffect(() => {
    logRef.current?.scrollTo(0, logRef.current.scrollHeight);
  }, [entries.length]);

  return (
    <div className="log">
      <h3>{name}</h3>
      {/* The browser's voice already says each entry. */}
      <div
        ref={logRef}
        role="log"
        aria-label={name}
        aria-live="off"
        tabIndex={0}
      >
        <ol>
          {entries.map(({ timeMs, text, note }, index) => (
            <li
              key={index}
              data-time={format(timeMs, 'mm:ss')}
              data-note={note}
            >
              {text}
            </li>
          ))}
        </ol>
      </div>
    </div>
  );
}

function getUtteranceNote({ result, channel }: Utterance): string | undefined {
  if (result === 'interrupted') return 'cut off';
  return channel === 'screenReader' ? 'VoiceOver' : undefined;
}

interface OutputLogsProps {
  simulation: Simulation;
}

export function OutputLogs({
  simulation: { phone, wearable },
}: OutputLogsProps): ReactElement {
  const utterances = useStore(phone.store, state => state.utterances);
  const phoneHaptics = useStore(phone.store, state => state.haptics);
  const wearableHaptics = useStore(wearable.store, state => state.vibrations);

  const speechEntries = utterances.map(utterance => ({
    timeMs: utterance.startMs,
    text: utterance.text,
    note: getUtteranceNote(utterance),
  }));
  const hapticEntries = [
    ...phoneHaptics.map(({ timeMs, pattern }) => ({
      timeMs,
      text: pattern,
      note: 'phone',
    })),
    ...wearableHaptics.map(({ timeMs, pattern, level }) => ({
      timeMs,
      text: pattern,
      note: `wearable, level ${level}`,
    })),
  ].sort((first, second) => first.timeMs - second.timeMs);

  return (
    <div className="logs">
      <Log name="Speech" entries={speechEntries} />
      <Log name="Haptics" entries={hapticEntries} />
    </div>
  );
}
