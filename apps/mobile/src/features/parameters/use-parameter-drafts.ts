import type { Parameter, ParameterChange } from '@dishwasher/domain/parameters/parameter-schemas';
import { useState } from 'react';

export interface ParameterDraft extends ParameterChange {
  /** As the machine last reported it. */
  parameter: Parameter;
  /** The machine's value has changed since the draft was made. */
  hasConflict: boolean;
}

export interface ParameterDrafts {
  drafts: ParameterDraft[];
  setDraft: (parameter: Parameter, value: number) => void;
  discardDrafts: () => void;
  resolveConflicts: (preferredSide: 'draft' | 'machine') => void;
}

/** The unsaved changes. A draft is dropped when the machine has its value or no longer has its parameter. */
export function useParameterDrafts(parameters: Parameter[]): ParameterDrafts {
  const [changes, setChanges] = useState<ParameterChange[]>([]);
  const drafts = parameters.flatMap((parameter) => {
    const change = changes.find(({ code }) => code === parameter.code);
    if (change === undefined || change.value === parameter.value) return [];
    return [{ ...change, parameter, hasConflict: change.expectedValue !== parameter.value }];
  });
  if (drafts.length < changes.length) setChanges(drafts);

  return {
    drafts,
    setDraft: ({ code, value: expectedValue }, value) =>
      setChanges([...changes.filter((change) => change.code !== code), { code, value, expectedValue }]),
    discardDrafts: () => setChanges([]),
    resolveConflicts: (preferredSide) =>
      setChanges(
        preferredSide === 'machine'
          ? drafts.filter(({ hasConflict }) => !hasConflict)
          : drafts.map((draft) => ({ ...draft, expectedValue: draft.parameter.value })),
      ),
  };
}
