/** Every Firestore location of one account. `uid` must come from the verified token. */
export function getAccountRefs(firestore, uid) {
  const user = firestore.collection('users').doc(uid);
  return {
    user,
    records: user.collection('records'),
    scans: user.collection('scans'),
    deletionMarker: getDeletionMarkers(firestore).doc(uid),
  };
}

export function getDeletionMarkers(firestore) {
  return firestore.collection('deletions');
}
