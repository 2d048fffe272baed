import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { firstLaunchSkipped } from '@data/store/firstLaunch';
import { useStoreDispatch } from '@data/store/hooks';
import { spoilerProtectionSwitched } from '@data/store/preferences';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { spacing } from '@ui/shared/theme/tokens';

import { ChoiceCard } from '../components/ChoiceCard';
import { ExampleResult } from '../components/ExampleResult';
import { QuestionLayout } from '../components/QuestionLayout';

/** Asks whether to hide results. The tabs are mounted only afterwards, so that no score precedes the answer. */
export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const [hidesResults, setHidesResults] = useState(true);

  function openTeamPicker(): void {
    navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Onboarding' }] });
  }

  function saveChoice(): void {
    dispatch(spoilerProtectionSwitched(hidesResults));
    openTeamPicker();
  }

  function skipQuestion(): void {
    dispatch(firstLaunchSkipped());
    openTeamPicker();
  }

  return (
    <QuestionLayout
      title={t('onboarding.spoilers.title')}
      hint={t('onboarding.spoilers.hint')}
      action={{ label: t('onboarding.spoilers.next'), onPress: saveChoice }}
      onSkip={skipQuestion}
    >
      <ScreenScroll>
        <ExampleResult key={String(hidesResults)} isHidden={hidesResults} />
        <View role="radiogroup" aria-label={t('onboarding.spoilers.title')} style={styles.choices}>
          <ChoiceCard
            icon="eye-off-outline"
            title={t('onboarding.spoilers.hide')}
            hint={t('onboarding.spoilers.hideHint')}
            isSelected={hidesResults}
            onPress={() => setHidesResults(true)}
          />
          <ChoiceCard
            icon="scoreboard-outline"
            title={t('onboarding.spoilers.show')}
            hint={t('onboarding.spoilers.showHint')}
            isSelected={!hidesResults}
            onPress={() => setHidesResults(false)}
          />
        </View>
      </ScreenScroll>
    </QuestionLayout>
  );
}

const styles = StyleSheet.create({ choices: { gap: spacing.md } });
