import { Button } from '@/components/common/Button';
import { ChoiceField } from '@/components/common/ChoiceField';
import { TextField } from '@/components/common/TextField';
import { Touchable } from '@/components/common/Touchable';
import { Typography } from '@/components/common/Typography';
import { colors, sizes, spacing } from '@/constants/theme';
import { isIsoDate } from '@/engine/calendar';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { SERVER_RESPONSES, type FakeOptions } from '@/dev/fakes';
import { SAMPLE_HOUSEHOLDS } from '@/dev/sample-households';

interface Props {
  options: FakeOptions;
  onChange: (options: FakeOptions) => void;
  onLoadSamples: (householdCount: number) => Promise<void>;
}

const SAMPLE_COUNTS = [SAMPLE_HOUSEHOLDS.length, 40];

/** A strip under the app. It takes its own space in the layout, so it covers nothing. */
export function DevToolbar({ options, onChange, onLoadSamples }: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const [isLoading, setIsLoading] = useState(false);
  const [dateText, setDateText] = useState(options.today ?? '');

  function handleDateChange(text: string): void {
    setDateText(text);
    if (text === '' || isIsoDate(text)) onChange({ ...options, today: text || null });
  }

  function handleLoad(householdCount: number): void {
    setIsLoading(true);
    void onLoadSamples(householdCount)
      .then(() => setIsExpanded(false))
      .finally(() => setIsLoading(false));
  }

  return (
    <View style={styles.toolbar}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
        <Typography variant="caption" isCentered>
          Dev tools{options.today && ` · ${options.today}`}
        </Typography>
      </Touchable>
      {isExpanded && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
          {SAMPLE_COUNTS.map((count) => (
            <Button
              key={count}
              variant="secondary"
              label={`Load ${count} sample households`}
              isBusy={isLoading}
              onPress={() => handleLoad(count)}
            />
          ))}
          <TextField
            label="Today's date"
            hint="Blank is the real date."
            placeholder="YYYY-MM-DD"
            value={dateText}
            onChange={handleDateChange}
          />
          <ChoiceField
            label="Update server's response"
            options={SERVER_RESPONSES.map((value) => ({ value, label: value }))}
            value={options.serverResponse}
            onSelect={(serverResponse) => onChange({ ...options, serverResponse })}
          />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    alignItems: 'center',
    paddingBottom: initialWindowMetrics?.insets.bottom,
    backgroundColor: colors.line,
  },
  toggle: { minHeight: spacing.xxl, alignSelf: 'stretch', justifyContent: 'center' },
  panel: { width: '100%', maxWidth: sizes.maxContentWidth, maxHeight: 300, backgroundColor: colors.card },
  panelContent: { gap: spacing.md, padding: spacing.lg },
});
