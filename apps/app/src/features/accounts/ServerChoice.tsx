import { useState } from 'react';
import * as z from 'zod';
import { authFor } from '@/data/connection';
import { useSavedForm } from '@/data/useSavedForm';
import { FormDialog } from '@/ui/FormDialog';
import { FormField } from '@/ui/FormField';
import { Property } from '@/ui/Property';

const schema = z.object({
  address: z
    .string()
    .trim()
    .overwrite((typed) => (typed.includes('://') ? typed : `https://${typed}`))
    .pipe(z.url({ protocol: /^https?$/, error: 'Enter an address like goals.example.com' }))
    .transform((url) => new URL(url).origin),
});

type ServerChoiceProps = { serverUrl: string; onChoose: (serverUrl: string) => void };

export function ServerChoice({ serverUrl, onChoose }: ServerChoiceProps) {
  const [isChoosing, setChoosing] = useState(!serverUrl);

  return (
    <>
      <Property
        label="Server"
        value={serverUrl || 'Choose'}
        tone="accent"
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <ServerDialog serverUrl={serverUrl} onChoose={onChoose} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}

function ServerDialog({ serverUrl, onChoose, onClose }: ServerChoiceProps & { onClose: () => void }) {
  const form = useSavedForm(schema, { address: serverUrl }, async ({ address }) => {
    await authFor(address).options();
    onChoose(address);
    onClose();
  });

  return (
    <FormDialog
      title="Your team's server"
      submitLabel="Connect"
      form={form}
      focus="address"
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="address"
        label="Server address"
        hint="The address at which your team opens Team Goals in a browser."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmit={form.submit}
      />
    </FormDialog>
  );
}
