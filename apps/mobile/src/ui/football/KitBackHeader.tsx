import type { Kit } from '@league/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BackHeader } from '../layout/Header';
import { useKitColors } from './KitGradient';

interface KitBackHeaderProps {
  kit: Kit;
  actions?: ReactNode;
}

/** Stays in place above a KitGradient that scrolls, in the gradient's first colour. */
export function KitBackHeader({ kit, actions }: KitBackHeaderProps): ReactNode {
  const [backgroundColor] = useKitColors({ kit });
  return (
    <View style={{ backgroundColor }}>
      <BackHeader color="onKit" actions={actions} />
    </View>
  );
}
