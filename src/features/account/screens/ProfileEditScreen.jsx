import { useDispatch, useSelector } from 'react-redux';
import { FormScreen } from '#shared/components';
import { useEditForm } from '#shared/hooks';
import { saveRecord, selectProfile } from '#shared/state';
import { ProfileFields } from '../components/ProfileFields.jsx';
import { profileFormSchema, toProfileFormValues } from '../utils/profileForm.js';

export function ProfileEditScreen() {
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const editForm = useEditForm({
    schema: profileFormSchema,
    defaultValues: toProfileFormValues(profile),
    onSave: (values) => dispatch(saveRecord({ ...profile, ...values })),
  });

  return (
    <FormScreen title="Edit Profile" editForm={editForm}>
      <ProfileFields />
    </FormScreen>
  );
}
