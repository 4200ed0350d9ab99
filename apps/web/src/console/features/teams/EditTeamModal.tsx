import {
  kitSchema,
  nameSchema,
  removeTeamCrestEndpoint,
  updateTeamEndpoint,
  uploadTeamCrestEndpoint,
  type TeamSummary,
} from '@league/api';
import { useApiMutation } from '@league/api/react';
import { KIT_COLORS, KIT_PATTERNS, LIMITS } from '@league/domain';
import { ColorInput, Radio, SimpleGrid, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest, Shirt } from '../../../shared/Crest';
import { createValidator } from '../../ui/create-validator';
import { FormModal } from '../../ui/FormModal';
import { ImageUpload } from './ImageUpload';
import classes from './teams.module.css';

const COLOR_FIELDS = ['primaryColor', 'secondaryColor'] as const;

export function EditTeamModal({
  team,
  onClose,
}: {
  team: TeamSummary;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation(['consoleTeams', 'common']);
  const updateTeam = useApiMutation(updateTeamEndpoint, { onSuccess: onClose });
  const uploadCrest = useApiMutation(uploadTeamCrestEndpoint);
  const removeCrest = useApiMutation(removeTeamCrestEndpoint);
  const validateColor = createValidator(kitSchema.shape.primaryColor, t('colorInvalid'));
  const form = useForm({
    initialValues: { name: team.name, kit: team.kit },
    validate: {
      name: createValidator(nameSchema, t('common:required')),
      kit: { primaryColor: validateColor, secondaryColor: validateColor },
    },
  });
  // A colour is incomplete while it is being typed.
  const kit = kitSchema.safeParse(form.values.kit).data ?? team.kit;

  return (
    <FormModal
      title={t('editTeam')}
      submitLabel={t('common:save')}
      size={560}
      mutation={updateTeam}
      onSubmit={form.onSubmit((body) => updateTeam.mutate({ params: { id: team.id }, body }))}
      onClose={onClose}
    >
      <ImageUpload
        ownerId={team.id}
        preview={<Crest team={{ ...team, kit }} size={72} />}
        hasImage={team.crestUrl !== null}
        uploadLabel={t('uploadCrest')}
        removeLabel={t('removeCrest')}
        upload={uploadCrest}
        removal={removeCrest}
      />
      <TextInput
        label={t('teamName')}
        maxLength={LIMITS.nameLength}
        data-autofocus
        {...form.getInputProps('name')}
      />
      <SimpleGrid cols={2}>
        {COLOR_FIELDS.map((field) => (
          <ColorInput
            key={field}
            label={t(field)}
            swatches={KIT_COLORS}
            swatchesPerRow={7}
            withEyeDropper={false}
            closeOnColorSwatchClick
            {...form.getInputProps(`kit.${field}`)}
          />
        ))}
      </SimpleGrid>
      <Radio.Group label={t('pattern')} {...form.getInputProps('kit.pattern')}>
        <SimpleGrid cols={{ base: 4, xs: KIT_PATTERNS.length }} spacing={6}>
          {KIT_PATTERNS.map((pattern) => (
            <Radio.Card key={pattern} value={pattern} className={classes.patternOption}>
              <Shirt kit={{ ...kit, pattern }} size={44} />
              <Text size="xs">{t(`patterns.${pattern}`)}</Text>
            </Radio.Card>
          ))}
        </SimpleGrid>
      </Radio.Group>
    </FormModal>
  );
}
