import { Dialog } from '../components/Dialog';
import { usePreferences } from '../hooks/usePreferences';
import { SECTIONS } from './sections';

const SHORTCUTS = [
  ['New appointment', 'N'],
  ['Search the list', '/'],
  ['Next or previous row', 'J', 'K'],
  ['Open the row', 'Enter'],
  ['Previous or next day', '[', ']'],
  ['Today', 'T'],
  ['Submit a form', 'Ctrl or ⌘ + Enter'],
  ...SECTIONS.map(section => [`Go to ${section.label}`, section.shortcut]),
];

export function ShortcutsDialog({ onClose }: { onClose: () => void }) {
  const { areShortcutsEnabled, updatePreferences } = usePreferences();
  return (
    <Dialog title="Keyboard shortcuts" onClose={onClose}>
      <div className="stack">
        <dl className="stack stack--tight">
          {SHORTCUTS.map(([action, ...keys]) => (
            <div key={action} className="row row--spread">
              <dt>{action}</dt>
              <dd className="row">
                {keys.map(key => (
                  <kbd key={key}>{key}</kbd>
                ))}
              </dd>
            </div>
          ))}
        </dl>
        <label className="checkbox">
          <input
            type="checkbox"
            checked={areShortcutsEnabled}
            onChange={event =>
              updatePreferences({ areShortcutsEnabled: event.target.checked })
            }
          />
          Use single-key shortcuts
        </label>
      </div>
    </Dialog>
  );
}
