import { Anchor, Button, Group, type AnchorProps, type ButtonProps } from '@mantine/core';
import { createLink } from '@tanstack/react-router';
import { ChevronLeft } from 'lucide-react';
import type { ComponentProps } from 'react';

type AnchorElementProps = Omit<ComponentProps<'a'>, 'color' | 'style'>;

/** Mantine's Button and Anchor with the router's typed `to` and `params`. */
export const ButtonLink = createLink((props: ButtonProps & AnchorElementProps) => (
  <Button component="a" {...props} />
));
export const TextLink = createLink((props: AnchorProps & AnchorElementProps) => (
  <Anchor {...props} />
));

/** Leads to the parent page, from above a PageHeader. */
export const BackLink = createLink(({ children, ...props }: AnchorElementProps) => (
  // The router marks a link to a parent path as the current page.
  <Anchor
    {...props}
    aria-current={undefined}
    size="sm"
    fw={500}
    w="fit-content"
    mb={-8}
    className="screen-only"
  >
    <Group component="span" gap={2} wrap="nowrap">
      <ChevronLeft size={16} style={{ flex: 'none' }} />
      {children}
    </Group>
  </Anchor>
));
