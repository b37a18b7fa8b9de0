import { siteSettingsSchema, type SiteSettings } from '@dishwasher/domain/machines/machine-schemas';
import { pairingEndpoints } from '@dishwasher/domain/pairing/pairing-endpoints';
import { pairingLabelSchema, type PairingLabel } from '@dishwasher/domain/pairing/pairing-schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorCode } from '../../api/api-error';
import { getMachineKey } from '../../api/machine-cache';
import { useMachinesQuery } from '../../api/machine-queries';
import { useRuntime } from '../../api/runtime-context';
import { useApiMutation } from '../../api/use-api-mutation';
import { useUser } from '../../api/user-context';
import { useDiscardConfirmation } from '../../shared/use-discard-confirmation';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollContent } from '../../ui/scroll-content';
import { CodeStep } from './code-step';
import { getCommonSite } from './common-site';
import { DetailsStep } from './details-step';
import { ScanStep } from './scan-step';

/** The phone's own camera app opens this route with the label's `serial` and `code` as parameters. */
export function PairingScreen(): ReactElement {
  const linkedLabel = pairingLabelSchema.safeParse(useLocalSearchParams()).data ?? null;
  if (useUser().role === 'manager')
    return <PairingSteps key={linkedLabel?.serial} linkedLabel={linkedLabel} />;
  return (
    <Screen>
      <ScreenHeader title="Add machine" />
      <ScrollContent>
        <EmptyState
          icon={Lock}
          tone="neutral"
          title="Only managers add machines"
          message="Ask the kitchen manager to add this machine and invite you to it."
        />
      </ScrollContent>
    </Screen>
  );
}

function PairingSteps({ linkedLabel }: { linkedLabel: PairingLabel | null }): ReactElement {
  const router = useRouter();
  const { device, queryClient } = useRuntime();
  const [label, setLabel] = useState(linkedLabel);
  const [step, setStep] = useState<'scan' | 'code' | 'details'>(linkedLabel ? 'details' : 'scan');
  const { data: commonSite } = useMachinesQuery(getCommonSite);
  // The form lives here so that the details survive a correction of the code.
  const form = useForm<SiteSettings>({
    resolver: zodResolver(siteSettingsSchema),
    defaultValues: {
      nickname: '',
      siteName: '',
      siteAddress: '',
      timeZone: device.location.getTimeZone(),
      ...commonSite,
    },
  });
  const allowLeaving = useDiscardConfirmation(form.formState.isDirty);
  const pairing = useApiMutation(pairingEndpoints.pairMachine, {
    invalidates: ['machines'],
    onSuccess: (machine) => {
      queryClient.setQueryData(getMachineKey(machine.id), machine);
      allowLeaving();
      router.replace(`/machines/${machine.id}`);
    },
    onError: (error) => {
      if (getErrorCode(error) === 'invalidPairingCode') setStep('code');
    },
  });

  function showDetails(newLabel: PairingLabel): void {
    pairing.reset();
    setLabel(newLabel);
    setStep('details');
  }

  function goBackTo(earlierStep: 'scan' | 'code'): void {
    pairing.reset();
    setStep(earlierStep);
  }

  if (step === 'scan') return <ScanStep onScan={showDetails} onTypeCode={() => setStep('code')} />;
  if (step === 'code' || label === null) {
    return (
      <CodeStep
        initialLabel={label}
        error={pairing.error}
        onSubmit={showDetails}
        onBack={() => goBackTo('scan')}
      />
    );
  }
  return (
    <DetailsStep
      serial={label.serial}
      form={form}
      error={pairing.error}
      isSubmitting={pairing.isPending}
      onSubmit={(settings) =>
        pairing.mutate({ body: { ...label, ...settings, siteAddress: settings.siteAddress || null } })
      }
      onBack={() => goBackTo('code')}
    />
  );
}
