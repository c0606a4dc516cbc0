import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {
  radii,
  spacing,
  THEME_NAMES,
  themedStyles,
  THEMES,
  type Theme,
  type ThemeName,
} from '../../theme';
import {AppText, Icon, Tappable} from '../common';

/** A mushaf page in small, half recited. */
function Miniature({page}: Pick<Theme, 'page'>): ReactElement {
  return (
    <Svg width="100%" height={72} viewBox="0 0 88 72">
      <Rect
        x={12}
        y={11}
        width={64}
        height={11}
        rx={3}
        fill={page.ornamentWash}
        stroke={page.ornament}
      />
      <G strokeWidth={2.5} strokeLinecap="round">
        <Path
          d="M75 32H63M58 32H42M37 32H29M24 32H13M75 41H58M53 41H44"
          stroke={page.green}
        />
        <Path
          d="M52 16.5H36M39 41H27M22 41H13M75 50H66M61 50H47M42 50H34M29 50H13M75 59H61M56 59H48M43 59H28M23 59H13"
          stroke={page.ink}
          opacity={0.7}
        />
      </G>
    </Svg>
  );
}

interface ThemeChoiceProps {
  value: ThemeName;
  onChange(theme: ThemeName): void;
}

export function ThemeChoice({value, onChange}: ThemeChoiceProps): ReactElement {
  const {t} = useTranslation('settings');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('theme.title')} style={styles.themes}>
      {THEME_NAMES.map(name => {
        const chosen = name === value;
        const {page} = THEMES[name];
        return (
          <Tappable
            key={name}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(name)}
            style={styles.theme}>
            <View
              style={[
                styles.frame,
                chosen && styles.chosen,
                {backgroundColor: page.paper},
              ]}>
              <Miniature page={page} />
            </View>
            <View style={styles.name}>
              {chosen && <Icon name="check-circle" ink="good" size={16} />}
              <AppText variant="label" ink={chosen ? 'good' : 'muted'}>
                {t(`theme.${name}`)}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  themes: {flexDirection: 'row', gap: spacing.md},
  theme: {flex: 1, gap: 6},
  frame: {borderWidth: 2, borderColor: colors.line, borderRadius: radii.row},
  chosen: {borderColor: colors.ring},
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
}));
