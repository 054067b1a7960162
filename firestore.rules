rules_version = '2';

// An owner writes only through the Cloud Functions, which take the uid from the ID token. A direct
// write would skip validation and the sync counter, or set the tier. Unmatched paths are denied.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid}/{document=**} {
      allow read: if request.auth != null && request.auth.uid == uid;
      allow write: if false;
    }
  }
}
