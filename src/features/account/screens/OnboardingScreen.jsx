import { TRIAL_DAYS } from '@bowball/domain';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { createGoalFormSchema, GoalFields, toGoalFormValues } from '#features/progress';
import { AppText, Button, FormScreen } from '#shared/components';
import { useEditForm, useToday } from '#shared/hooks';
import { createAccount, selectUser, signOut } from '#shared/state';
import { ProfileFields } from '../components/ProfileFields.jsx';
import { profileFormSchema, toProfileFormValues } from '../utils/profileForm.js';

export function OnboardingScreen() {
  const dispatch = useDispatch();
  const today = useToday();
  const user = useSelector(selectUser);
  const schema = useMemo(
    () => profileFormSchema.extend({ goal: createGoalFormSchema({ isOptional: true }) }),
    [],
  );

  const editForm = useEditForm({
    schema,
    defaultValues: { ...toProfileFormValues({ displayName: user?.displayName }), goal: toGoalFormValues() },
    onSave: ({ goal, ...profile }) =>
      dispatch(createAccount({ profile, mainGoal: goal && { ...goal, createdOn: today } })),
    // The navigator replaces this screen with Home once the account exists.
    onSaved: () => {},
  });

  return (
    <FormScreen
      title="Welcome"
      headerRight={<Button label="Sign out" variant="plain" isCompact onPress={() => dispatch(signOut())} />}
      editForm={editForm}
      saveLabel="Start training"
      saveErrorMessage="Couldn't create your account. Check your connection, then try again."
    >
      <AppText variant="supporting">
        {`Your first ${TRIAL_DAYS} days include Pro: unlimited scans and target splits, with nothing to pay or cancel.`}
      </AppText>
      <ProfileFields />
      <View>
        <AppText role="heading" variant="heading">
          Main goal
        </AppText>
        <AppText variant="supporting">Optional. Leave the target blank to choose one later.</AppText>
      </View>
      <GoalFields />
    </FormScreen>
  );
}
