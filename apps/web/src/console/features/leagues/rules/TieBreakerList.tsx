import { TIE_BREAKERS, type TieBreaker } from '@league/domain';
import { ActionIcon, Button, Group, Menu, Paper, Stack, Text, VisuallyHidden } from '@mantine/core';
import { ArrowDown, ArrowUp, Plus, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from '../leagues.module.css';

const MOVES = [
  { label: 'moveUp', icon: ArrowUp, offset: -1 },
  { label: 'moveDown', icon: ArrowDown, offset: 1 },
] as const;

interface TieBreakerListProps {
  value: TieBreaker[];
  onChange(value: TieBreaker[]): void;
}

function TieBreakerRow({
  item,
  value,
  onChange,
}: TieBreakerListProps & { item: TieBreaker }): ReactNode {
  const { t } = useTranslation('leagueRules');
  const name = t(`tieBreakers.${item}`);
  const index = value.indexOf(item);
  const otherItems = value.filter((other) => other !== item);

  function moveItem(targetIndex: number): void {
    if (!value[targetIndex]) return;
    onChange([...otherItems.slice(0, targetIndex), item, ...otherItems.slice(targetIndex)]);
  }

  return (
    <Group component="li" gap={2} wrap="nowrap" py={6} pl="sm" pr={6}>
      <Text className="numeral" fz={20} w={20} c="green">
        {index + 1}
      </Text>
      <Text size="sm" fw={500} flex={1} miw={0}>
        {name}
      </Text>
      {MOVES.map(({ label, icon: Icon, offset }) => (
        // aria-disabled, because a disabled button would drop the keyboard focus at either end.
        <ActionIcon
          key={label}
          aria-label={t(label, { name })}
          aria-disabled={!value[index + offset]}
          opacity={value[index + offset] ? 1 : 0.35}
          onClick={() => moveItem(index + offset)}
        >
          <Icon size={16} />
        </ActionIcon>
      ))}
      <ActionIcon aria-label={t('removeTieBreaker', { name })} onClick={() => onChange(otherItems)}>
        <X size={16} />
      </ActionIcon>
    </Group>
  );
}

export function TieBreakerList({ value, onChange }: TieBreakerListProps): ReactNode {
  const { t } = useTranslation('leagueRules');
  const unusedItems = TIE_BREAKERS.filter((item) => !value.includes(item));
  return (
    <Stack gap="xs">
      {value.length > 0 && (
        <Paper
          component="ol"
          aria-label={t('settings.tieBreakers')}
          radius="md"
          bd="1px solid var(--color-border)"
          className={classes.list}
        >
          {value.map((item) => (
            <TieBreakerRow key={item} item={item} value={value} onChange={onChange} />
          ))}
        </Paper>
      )}
      <Menu position="bottom-start">
        <Menu.Target>
          <Button
            variant="light"
            mr="auto"
            leftSection={<Plus size={16} />}
            disabled={unusedItems.length === 0}
          >
            {t('addTieBreaker')}
          </Button>
        </Menu.Target>
        <Menu.Dropdown>
          {unusedItems.map((item) => (
            <Menu.Item key={item} onClick={() => onChange([...value, item])}>
              {t(`tieBreakers.${item}`)}
            </Menu.Item>
          ))}
        </Menu.Dropdown>
      </Menu>
      <VisuallyHidden role="status">
        {value.map((item) => t(`tieBreakers.${item}`)).join(', ')}
      </VisuallyHidden>
    </Stack>
  );
}
