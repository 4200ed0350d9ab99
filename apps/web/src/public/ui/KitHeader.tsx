import type { Kit } from '@league/domain';
import { getKitGradient } from '@league/theme';
import type { ReactNode } from 'react';
import classes from './ui.module.css';

interface KitHeaderProps {
  kit: Kit;
  awayKit?: Kit;
  children: ReactNode;
}

export function KitHeader({ kit, awayKit, children }: KitHeaderProps): ReactNode {
  const background = `linear-gradient(105deg, ${getKitGradient(kit, awayKit).join(', ')})`;
  return (
    <header className={classes.kitHeader} style={{ background }}>
      <div className="container">{children}</div>
    </header>
  );
}
