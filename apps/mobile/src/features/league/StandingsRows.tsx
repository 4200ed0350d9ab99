import type { StandingsRow } from '@league/api';
import { formatStandingsCell } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Column, Crest, ResultBadge, Row, Text, Touchable, type TextProps } from '../../ui';
import {
  MAX_CELL_FONT_SCALE,
  MAX_NAME_FONT_SCALE,
  type StandingsLayout,
} from './use-standings-layout';

function Cell({ width, ...props }: TextProps & { width: number }): ReactNode {
  return (
    <Text
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      style={{ width }}
      {...props}
    />
  );
}

/** Hidden from screen readers, because each row's label names its own columns. */
export function StandingsHeaderRow({ layout }: { layout: StandingsLayout }): ReactNode {
  const { t } = useTranslation('standings');
  return (
    <View aria-hidden style={[styles.row(layout.isStacked), styles.headerRow]}>
      {!layout.isStacked && (
        <Text variant="micro" color="textMuted" style={styles.teamHeader}>
          {t('team')}
        </Text>
      )}
      <Row style={layout.isStacked && styles.stackedCells}>
        {layout.columns.map(({ name, width }) => (
          <Cell key={name} width={width} variant="micro" color="textMuted">
            {t(`shortColumn.${name}`)}
          </Cell>
        ))}
        {layout.formLength > 0 && (
          <Cell width={layout.formWidth} variant="micro" color="textMuted">
            {t('form')}
          </Cell>
        )}
      </Row>
    </View>
  );
}

interface StandingsTeamRowProps {
  row: StandingsRow;
  layout: StandingsLayout;
  isHighlighted: boolean;
}

export function StandingsTeamRow({ row, layout, isHighlighted }: StandingsTeamRowProps): ReactNode {
  const { t } = useTranslation(['standings', 'match', 'bracket']);
  const navigation = useNavigation();
  const { columns, formLength, formWidth, textVariant, isStacked } = layout;
  const form = formLength > 0 ? row.form.slice(-formLength) : [];
  const label = [
    `${row.position}. ${row.teamName}`,
    ...(row.isQualifying ? [t('bracket:qualifying')] : []),
    ...(row.isWithdrawn ? [t('withdrawn')] : []),
    ...columns.map(({ name }) => `${t(`column.${name}`)} ${formatStandingsCell(row, name)}`),
    ...form.map((result) => t(`match:result.${result}`)),
  ].join(', ');

  return (
    <Touchable
      aria-label={label}
      style={[styles.row(isStacked), styles.teamRow, isHighlighted && styles.highlighted]}
      onPress={() => navigation.navigate('Team', { teamId: row.teamId })}
    >
      {row.isQualifying && <View style={styles.qualifyingMarker} />}
      <Row gap={6} grow={!isStacked}>
        <Row>
          <Cell width={24} variant="caption" weight="medium">
            {row.position}
          </Cell>
          <Crest team={row.team} />
        </Row>
        <Column grow>
          <Text
            variant={textVariant}
            weight="medium"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
          >
            {row.adjustments.length > 0 ? `${row.teamName}*` : row.teamName}
          </Text>
          {row.isWithdrawn && (
            <Text variant="micro" color="textMuted">
              {t('withdrawn')}
            </Text>
          )}
        </Column>
      </Row>
      <Row style={isStacked && styles.stackedCells}>
        {columns.map(({ name, width }) => (
          <Cell
            key={name}
            width={width}
            variant={name === 'points' ? textVariant : 'caption'}
            weight={name === 'points' ? 'semibold' : 'regular'}
            color={name === 'points' ? 'text' : 'textMuted'}
          >
            {formatStandingsCell(row, name)}
          </Cell>
        ))}
        {formLength > 0 && (
          <Row gap={2} justify="flex-end" style={{ width: formWidth }}>
            {form.map((result, index) => (
              <ResultBadge key={index} result={result} />
            ))}
          </Row>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (isStacked: boolean) => ({
    flexDirection: isStacked ? 'column' : 'row',
    justifyContent: 'center',
    rowGap: 4,
    paddingLeft: 6,
    paddingRight: 10,
    paddingVertical: isStacked ? 8 : 2,
  }),
  stackedCells: { justifyContent: 'space-around', paddingLeft: 24 },
  headerRow: { minHeight: 34 },
  teamHeader: { flex: 1, alignSelf: 'center', paddingLeft: 52 },
  teamRow: { minHeight: theme.touchTarget },
  qualifyingMarker: {
    position: 'absolute',
    top: 8,
    bottom: 8,
    left: theme.isHighContrast ? 3 : 0,
    width: 3,
    borderRadius: 2,
    backgroundColor: theme.colors.primary,
  },
  highlighted: { backgroundColor: theme.colors.primarySubtle },
}));
