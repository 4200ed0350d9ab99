import { Anchor, Button, type AnchorProps, type ButtonProps } from '@mantine/core';
import { createLink } from '@tanstack/react-router';
import type { ComponentProps } from 'react';

type AnchorElementProps = Omit<ComponentProps<'a'>, 'color' | 'style'>;

/** Mantine's Button and Anchor with the router's typed `to` and `params`. */
export const ButtonLink = createLink((props: ButtonProps & AnchorElementProps) => (
  <Button component="a" {...props} />
));
export const TextLink = createLink((props: AnchorProps & AnchorElementProps) => (
  <Anchor {...props} />
));
