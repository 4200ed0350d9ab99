import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { PitchDrawing } from '../../shared/PitchDrawing';
import classes from './ui.module.css';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <div className={classes.emptyState}>
      <PitchDrawing icon={icon} />
      <h2 className="numeral">{title}</h2>
      <p className="muted">{message}</p>
      {children}
    </div>
  );
}
