import { mdiLoading } from '@mdi/js';
import type { ComponentProps } from 'react';
import { Link, type LinkProps } from 'react-router';
import { Icon } from './Icon';
import './Button.css';

interface Appearance {
  variant?: 'primary' | 'secondary' | 'danger' | 'quiet';
  size?: 'regular' | 'small';
  icon?: string;
}

interface ButtonProps extends Appearance, ComponentProps<'button'> {
  /** Ignores activation but, unlike `disabled`, keeps the keyboard focus. */
  isPending?: boolean;
}

export function Button({
  variant = 'secondary',
  size = 'regular',
  icon,
  isPending,
  children,
  onClick,
  ...props
}: ButtonProps) {
  const iconPath = isPending ? mdiLoading : icon;
  return (
    <button
      type="button"
      className={`button button--${variant} button--${size}`}
      aria-busy={isPending}
      onClick={isPending ? event => event.preventDefault() : onClick}
      {...props}
    >
      {iconPath && <Icon path={iconPath} size={16} />}
      {children}
    </button>
  );
}

export function ButtonLink({
  variant = 'secondary',
  size = 'regular',
  icon,
  children,
  ...props
}: Appearance & LinkProps) {
  return (
    <Link className={`button button--${variant} button--${size}`} {...props}>
      {icon && <Icon path={icon} size={16} />}
      {children}
    </Link>
  );
}

interface IconButtonProps extends ComponentProps<'button'> {
  icon: string;
  label: string;
  variant?: 'secondary' | 'quiet';
}

export function IconButton({
  icon,
  label,
  variant = 'quiet',
  ...props
}: IconButtonProps) {
  return (
    <button
      type="button"
      className={`button button--${variant} button--icon`}
      aria-label={label}
      title={label}
      {...props}
    >
      <Icon path={icon} />
    </button>
  );
}
