import type { Thresholds } from '@dishwasher/domain/haccp/threshold-schemas';
import { useState, type ReactElement } from 'react';
import { joinParts } from '../../format/numbers';
import { useTemperatureFormat } from '../../format/use-temperature-format';
import { ChoiceRow } from '../../ui/choice-row';
import { ListGroup } from '../../ui/list-group';
import { SelectField } from '../../ui/select-field';
import { Sheet, SheetContent } from '../../ui/sheet';
import { getThresholdTexts, type ThresholdTexts } from './threshold-form';
import { listPresets, type ThresholdPreset } from './threshold-presets';

interface PresetFieldProps {
  modelDefaults: Thresholds;
  texts: ThresholdTexts;
  onChange: (texts: ThresholdTexts) => void;
}

/** Names the preset that matches the typed limits, and fills them in from another one. */
export function PresetField({ modelDefaults, texts, onChange }: PresetFieldProps): ReactElement {
  const { unit, formatTemperature } = useTemperatureFormat();
  const [isOpen, setIsOpen] = useState(false);
  const presets = listPresets(modelDefaults);
  const selectedPreset = presets.find(({ thresholds }) => {
    const { minWashTempC, minRinseTempC } = getThresholdTexts(thresholds, unit);
    return minWashTempC === texts.minWashTempC && minRinseTempC === texts.minRinseTempC;
  });

  function selectPreset({ thresholds }: ThresholdPreset): void {
    onChange(getThresholdTexts(thresholds, unit));
    setIsOpen(false);
  }

  return (
    <>
      <SelectField label="Preset" value={selectedPreset?.name ?? 'Custom'} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SheetContent title="Presets" subtitle="Check the rules that apply at this site.">
          <ListGroup>
            {presets.map((preset) => (
              <ChoiceRow
                key={preset.name}
                title={preset.name}
                subtitle={joinParts(
                  `Wash ${formatTemperature(preset.thresholds.minWashTempC)}`,
                  `Rinse ${formatTemperature(preset.thresholds.minRinseTempC)}`,
                )}
                isSelected={preset === selectedPreset}
                onPress={() => selectPreset(preset)}
              />
            ))}
          </ListGroup>
        </SheetContent>
      </Sheet>
    </>
  );
}
