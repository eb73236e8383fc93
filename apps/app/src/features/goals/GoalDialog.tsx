import { ENDS_BEFORE_START, endOfQuarter, endsAfterStart, type Goal, goalDetails } from '@teamgoals/domain';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { useTeam } from '@/data/team';
import { useSavedForm } from '@/data/useSavedForm';
import { FieldError } from '@/ui/FieldError';
import { FormDialog } from '@/ui/FormDialog';
import { FormField } from '@/ui/FormField';
import { DayProperty } from '../calendar/DayPicker';
import { PersonProperty } from '../teams/PersonProperty';

const schema = goalDetails.refine(endsAfterStart, { path: ['endDate'], error: ENDS_BEFORE_START });

type GoalDialogProps = { goal?: Goal; onAdded?: (goalId: string) => void; onClose: () => void };

export function GoalDialog({ goal, onAdded, onClose }: GoalDialogProps) {
  const { sync, me, today } = useTeam();
  const [baseVersion] = useState(goal?.version);
  const initial = goal ?? {
    title: '',
    description: '',
    ownerId: me.id,
    startDate: today,
    endDate: endOfQuarter(today),
  };

  const form = useSavedForm(
    schema,
    { ...initial, description: initial.description ?? '' },
    async (values, changed) => {
      if (goal) await sync.dispatch('updateGoal', { goalId: goal.id, baseVersion, ...changed });
      else onAdded?.(await sync.dispatch('addGoal', values));
      onClose();
    },
  );

  return (
    <FormDialog
      title={goal ? 'Edit goal' : 'New goal'}
      submitLabel={goal ? 'Save' : 'Create goal'}
      form={form}
      focus={goal ? undefined : 'title'}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="title"
        label="Title"
        placeholder="What will the team achieve?"
        onSubmit={form.submit}
      />
      <FormField
        control={form.control}
        name="description"
        label="Description"
        placeholder="Why it matters (optional)"
        multiline
      />
      <View>
        <Controller
          control={form.control}
          name="ownerId"
          render={({ field }) => (
            <PersonProperty label="Owner" userId={field.value} onPick={field.onChange} />
          )}
        />
        <Controller
          control={form.control}
          name="startDate"
          rules={{ deps: 'endDate' }}
          render={({ field }) => <DayProperty label="Start" value={field.value} onPick={field.onChange} />}
        />
        <Controller
          control={form.control}
          name="endDate"
          render={({ field, fieldState }) => (
            <>
              <DayProperty label="End" value={field.value} onPick={field.onChange} />
              {!!fieldState.error?.message && <FieldError message={fieldState.error.message} />}
            </>
          )}
        />
      </View>
    </FormDialog>
  );
}
