import './panel.css';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type ReactElement, useState } from 'react';
import { FONT_FILES } from '../../../../apps/mobile/src/ui/typography';
import type { BrowserPhone } from '../phone/browser-phone';
import { MachineSection } from './machine-section';
import { EmailSection, PushSection } from './message-sections';
import { PhoneSection } from './phone-section';

const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

export function PanelPage(): ReactElement {
  const [phone, setPhone] = useState<BrowserPhone>();
  useFonts(FONT_FILES);

  return (
    <main className="panel-page">
      <iframe
        title="Phone"
        src={location.href}
        onLoad={(event) => setPhone(event.currentTarget.contentWindow?.browserPhone)}
      />
      <aside aria-label="Control panel">
        <header>
          <h1>Control panel</h1>
          <p>The phone and the machines are simulated. The app and the server are real.</p>
        </header>
        {phone !== undefined && (
          <QueryClientProvider client={queryClient}>
            <div>
              <MachineSection controls={phone.controls} />
              <PushSection phone={phone} />
            </div>
            <div>
              <PhoneSection phone={phone} />
              <EmailSection />
            </div>
          </QueryClientProvider>
        )}
      </aside>
    </main>
  );
}
