import { mdiChevronDown } from '@mdi/js';
import { useEffect, useRef, useState, type KeyboardEvent } from 'react';
import { Button } from './Button';
import { Icon } from './Icon';
import './Menu.css';

export interface MenuItem {
  label: string;
  icon: string;
  isDestructive?: boolean;
  onSelect: () => void;
}

const FOCUS_OFFSETS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

export function Menu({ label, items }: { label: string; items: MenuItem[] }) {
  const [isOpen, setIsOpen] = useState(false);
  const triggerRef = useRef<HTMLButtonElement>(null);
  const listRef = useRef<HTMLDivElement>(null);

  useEffect(() => listRef.current?.querySelector('button')?.focus(), [isOpen]);

  function closeMenu() {
    setIsOpen(false);
    triggerRef.current?.focus();
  }

  function handleKeyDown(event: KeyboardEvent<HTMLDivElement>) {
    const offset = FOCUS_OFFSETS[event.key];
    if (offset) {
      event.preventDefault();
      const buttons = [...event.currentTarget.querySelectorAll('button')];
      const index = buttons.findIndex(button => button === event.target);
      buttons.at((index + offset) % buttons.length)?.focus();
    } else if (event.key === 'Escape') {
      closeMenu();
    }
  }

  return (
    <div
      className="menu"
      onBlur={event =>
        setIsOpen(
          wasOpen =>
            wasOpen &&
            Boolean(
              listRef.current?.parentElement?.contains(event.relatedTarget),
            ),
        )
      }
    >
      <Button
        ref={triggerRef}
        aria-haspopup="menu"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        {label}
        <Icon path={mdiChevronDown} size={16} />
      </Button>
      {isOpen && (
        <div
          ref={listRef}
          className="popup menu__list"
          role="menu"
          aria-label={label}
          onKeyDown={handleKeyDown}
          // Safari does not focus a clicked button, so the blur would close the menu first.
          onMouseDown={event => event.preventDefault()}
        >
          {items.map(item => (
            <button
              key={item.label}
              type="button"
              role="menuitem"
              tabIndex={-1}
              className={`popup__option ${item.isDestructive ? 'tone-danger' : ''}`}
              onClick={() => {
                closeMenu();
                item.onSelect();
              }}
            >
              <Icon path={item.icon} size={16} />
              {item.label}
            </button>
          ))}
        </div>
      )}
    </div>
  );
}
