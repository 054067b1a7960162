import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import { DeleteRecordButton, FormScreen, ListCard, ListRow, Toggle } from '#shared/components';
import { useEditForm, useToday } from '#shared/hooks';
import { useServices } from '#shared/services';
import { saveRecords, selectGoals, selectProfile } from '#shared/state';
import { DeadlineField } from '../components/DeadlineField.jsx';
import { GoalFields } from '../components/GoalFields.jsx';
import { createDeadlineSchema, createGoalFormSchema, toGoalFormValues } from '../utils/goalForm.js';

const DELETE_PROMPT = { title: 'Delete this goal?', message: 'Your sessions and bests stay as they are.' };

export function GoalEditScreen({ route }) {
  const dispatch = useDispatch();
  const today = useToday();
  const { createId } = useServices();
  const goals = useSelector(selectGoals);
  const profile = useSelector(selectProfile);
  const { distanceUnit, mainGoalId } = profile;
  // Held in state, so that the screen does not change while it closes after a deletion.
  const [savedGoal] = useState(goals.find(({ id }) => id === route.params?.goalId));
  const wasMain = savedGoal?.id === mainGoalId;

  const editForm = useEditForm({
    schema: z.object({
      goal: createGoalFormSchema({ distanceUnit }),
      deadline: createDeadlineSchema(today, savedGoal?.deadline),
      isMain: z.boolean(),
    }),
    defaultValues: {
      goal: toGoalFormValues(savedGoal, distanceUnit),
      deadline: savedGoal?.deadline ?? null,
      isMain: savedGoal ? wasMain : !goals.some(({ id }) => id === mainGoalId),
    },
    onSave({ goal, deadline, isMain }) {
      const record = {
        id: createId(),
        recordType: 'goal',
        createdOn: today,
        ...savedGoal,
        ...goal,
        deadline,
      };
      const profileChanges =
        isMain === wasMain ? [] : [{ ...profile, mainGoalId: isMain ? record.id : null }];
      return dispatch(saveRecords([record, ...profileChanges]));
    },
  });

  return (
    <FormScreen title={savedGoal ? 'Edit Goal' : 'New Goal'} editForm={editForm}>
      <GoalFields distanceUnit={distanceUnit} />
      <DeadlineField name="deadline" />
      <Controller name="isMain" render={renderMainGoalToggle} />
      {savedGoal && (
        <DeleteRecordButton
          recordId={savedGoal.id}
          label="Delete goal"
          prompt={DELETE_PROMPT}
          onDeleted={editForm.close}
        />
      )}
    </FormScreen>
  );
}

function renderMainGoalToggle({ field }) {
  const toggle = <Toggle label="Main goal" isOn={field.value} onChange={field.onChange} />;
  return (
    <ListCard>
      <ListRow title="Main goal" subtitle="The one goal shown on Home" control={toggle} />
    </ListCard>
  );
}
