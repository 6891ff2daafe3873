import {
  useId,
  useState,
  type ComponentProps,
  type KeyboardEvent,
} from 'react';
import { Icon } from '../Icon';
import '../Menu.css';
import './Combobox.css';

export interface Suggestion {
  id: string;
  label: string;
  caption?: string;
  icon?: string;
  /** Keeps the list open, for a suggestion that loads further ones. */
  isPersistent?: boolean;
  onSelect: () => void;
}

/** A text input with suggestions, following the ARIA combobox pattern. */
export function Combobox({
  suggestions,
  onChange,
  onBlur,
  ...inputProps
}: ComponentProps<'input'> & { suggestions: Suggestion[] }) {
  const listId = useId();
  const [isOpen, setIsOpen] = useState(false);
  const [activeIndex, setActiveIndex] = useState(0);
  const isExpanded = isOpen && suggestions.length > 0;
  const activeSuggestion = isExpanded ? suggestions[activeIndex] : undefined;

  function selectSuggestion(suggestion: Suggestion) {
    suggestion.onSelect();
    setIsOpen(Boolean(suggestion.isPersistent));
    setActiveIndex(0);
  }

  function handleKeyDown(event: KeyboardEvent) {
    if (event.key === 'ArrowDown' || event.key === 'ArrowUp') {
      event.preventDefault();
      const offset = event.key === 'ArrowDown' ? 1 : suggestions.length - 1;
      setActiveIndex(
        isExpanded ? (activeIndex + offset) % suggestions.length : 0,
      );
      setIsOpen(true);
    } else if (
      event.key === 'Enter' &&
      activeSuggestion &&
      !event.ctrlKey &&
      !event.metaKey
    ) {
      event.preventDefault();
      selectSuggestion(activeSuggestion);
    } else if (event.key === 'Escape' && isExpanded) {
      event.preventDefault();
      setIsOpen(false);
    }
  }

  return (
    <div className="field__control">
      <input
        {...inputProps}
        className="input"
        role="combobox"
        autoComplete="off"
        aria-autocomplete="list"
        aria-expanded={isExpanded}
        aria-controls={isExpanded ? listId : undefined}
        aria-activedescendant={activeSuggestion && `${listId}-${activeIndex}`}
        onKeyDown={handleKeyDown}
        onClick={() => setIsOpen(true)}
        onChange={event => {
          onChange?.(event);
          setIsOpen(true);
          setActiveIndex(0);
        }}
        onBlur={event => {
          onBlur?.(event);
          setIsOpen(false);
        }}
      />
      {isExpanded && (
        <ul
          id={listId}
          className="popup combobox__list"
          role="listbox"
          aria-label="Suggestions"
          onMouseDown={event => event.preventDefault()}
        >
          {suggestions.map((suggestion, index) => (
            <li
              key={suggestion.id}
              id={`${listId}-${index}`}
              className="popup__option"
              role="option"
              aria-selected={index === activeIndex}
              onClick={() => selectSuggestion(suggestion)}
            >
              {suggestion.icon && <Icon path={suggestion.icon} size={16} />}
              <span className="truncate">
                {suggestion.label}{' '}
                <span className="caption">{suggestion.caption}</span>
              </span>
            </li>
          ))}
        </ul>
      )}
    </div>
  );
}
