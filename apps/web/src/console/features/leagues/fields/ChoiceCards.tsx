import { Box, Radio, SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from '../leagues.module.css';

interface ChoiceCardsProps<Value> {
  label: string;
  choices: { value: Value; title: string; description: string }[];
  /** Undefined selects no card. */
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A radio group whose options each have a description. */
export function ChoiceCards<Value extends string | boolean>({
  label,
  choices,
  value,
  onChange,
}: ChoiceCardsProps<Value>): ReactNode {
  function selectChoice(text: string): void {
    const choice = choices.find((item) => String(item.value) === text);
    if (choice) onChange(choice.value);
  }
  return (
    <Radio.Group label={label} value={String(value)} onChange={selectChoice}>
      <SimpleGrid cols={{ base: 1, xs: choices.length }} spacing="xs" mt={2}>
        {choices.map((choice) => (
          <Radio.Card key={choice.title} value={String(choice.value)} className={classes.choice}>
            <Radio.Indicator iconColor="var(--color-on-primary)" />
            <Box miw={0}>
              <Text size="sm" fw={600}>
                {choice.title}
              </Text>
              <Text size="xs" c="dimmed">
                {choice.description}
              </Text>
            </Box>
          </Radio.Card>
        ))}
      </SimpleGrid>
    </Radio.Group>
  );
}
