import { mdiClose } from '@mdi/js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Combobox } from '../../components/form/Combobox';
import { Field } from '../../components/form/Field';
import { Icon } from '../../components/Icon';
import { getLanguageName, LANGUAGE_OPTIONS } from '../../labels/languages';

const MAX_SUGGESTIONS = 5;

/** Edits the `languages` field of the enclosing form. */
export function LanguagesField({ isOptional }: { isOptional: boolean }) {
  const { field, fieldState } = useController<
    { languages: string[] },
    'languages'
  >({ name: 'languages' });
  const [searchText, setSearchText] = useState('');
  const codes = field.value;
  const query = searchText.trim().toLowerCase();

  const suggestions = LANGUAGE_OPTIONS.filter(
    ({ value, label }) =>
      !codes.includes(value) && label.toLowerCase().includes(query),
  )
    .slice(0, MAX_SUGGESTIONS)
    .map(({ value, label }) => ({
      id: value,
      label,
      onSelect() {
        field.onChange([...codes, value]);
        setSearchText('');
      },
    }));

  return (
    <div className="stack stack--tight">
      <Field
        label="Languages"
        isOptional={isOptional}
        error={fieldState.error?.message}
        hint={
          query &&
          suggestions.length === 0 &&
          'No language has that name. Try its English name.'
        }
      >
        {attributes => (
          <Combobox
            {...attributes}
            ref={field.ref}
            placeholder="Type to add a language"
            value={searchText}
            onChange={event => setSearchText(event.target.value)}
            suggestions={suggestions}
          />
        )}
      </Field>
      {codes.length > 0 && (
        <div className="row">
          {codes.map(code => (
            <Button
              key={code}
              size="small"
              aria-label={`Remove ${getLanguageName(code)}`}
              onClick={() =>
                field.onChange(codes.filter(other => other !== code))
              }
            >
              {getLanguageName(code)}
              <Icon path={mdiClose} size={14} />
            </Button>
          ))}
        </div>
      )}
    </div>
  );
}
