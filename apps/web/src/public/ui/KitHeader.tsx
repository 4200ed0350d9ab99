import type { Kit } from '@league/domain';
import { getKitGradient } from '@league/theme';
import type { ReactNode } from 'react';
import { getColorVariables } from '../../shared/theme-variables';
import classes from './ui.module.css';

interface KitHeaderProps {
  kit: Kit;
  awayKit?: Kit;
  children: ReactNode;
}

/** A kit gradient is the same in both colour schemes, so what is drawn on it is too. */
export function KitHeader({ kit, awayKit, children }: KitHeaderProps): ReactNode {
  const background = `linear-gradient(105deg, ${getKitGradient(kit, awayKit).join(', ')})`;
  return (
    <header className={classes.kitHeader} style={{ ...getColorVariables('light'), background }}>
      <div className="container">{children}</div>
    </header>
  );
}
