import { LIMITS } from '@league/domain';
import { Grid, TextInput, type TextInputProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const FIELDS = [
  { name: 'name', span: { base: 12, sm: 6 } },
  { name: 'city', span: { base: 7, sm: 3.5 } },
  { name: 'season', span: { base: 5, sm: 2.5 } },
] as const;

interface DetailFieldsProps {
  getInputProps(name: (typeof FIELDS)[number]['name']): TextInputProps;
}

export function DetailFields({ getInputProps }: DetailFieldsProps): ReactNode {
  const { t } = useTranslation('leagueRules');
  return (
    <Grid gap="sm">
      {FIELDS.map(({ name, span }) => (
        <Grid.Col key={name} span={span}>
          <TextInput
            label={t(`settings.${name}`)}
            autoComplete="off"
            maxLength={LIMITS.nameLength}
            {...getInputProps(name)}
          />
        </Grid.Col>
      ))}
    </Grid>
  );
}
