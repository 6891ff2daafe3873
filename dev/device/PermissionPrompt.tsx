import type { LocationPermission } from '../../src/platform/location';

interface Prompt {
  title: string;
  answers: [label: string, permission: LocationPermission][];
}

const PROMPTS: Record<'foreground' | 'background', Prompt> = {
  foreground: {
    title: 'Allow “Tenderway” to use your location?',
    answers: [
      ['Allow While Using App', 'whileUsing'],
      ['Allow Approximate Location', 'approximate'],
      ["Don't Allow", 'denied'],
    ],
  },
  background: {
    title:
      'Allow “Tenderway” to also use your location when you are not using the app?',
    answers: [
      ['Change to Always Allow', 'always'],
      ['Keep Only While Using', 'whileUsing'],
    ],
  },
};

interface PermissionPromptProps {
  prompt: keyof typeof PROMPTS;
  onAnswer(permission: LocationPermission): void;
}

export function PermissionPrompt({ prompt, onAnswer }: PermissionPromptProps) {
  const { title, answers } = PROMPTS[prompt];
  return (
    <div className="system-backdrop">
      <div className="system-alert" role="alertdialog" aria-label={title}>
        <p>{title}</p>
        {answers.map(([label, permission]) => (
          <button key={label} onClick={() => onAnswer(permission)}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
