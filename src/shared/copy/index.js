export const SESSION_TYPE_LABELS = { erg: 'Erg', water: 'Water', gym: 'Gym', other: 'Other' };

export const MACHINE_LABELS = { bike: 'BikeErg', ski: 'SkiErg' };

export const EFFORT_LABELS = { easy: 'Easy', moderate: 'Moderate', hard: 'Hard' };

export const SAVE_FAILED_MESSAGE = "Couldn't save on this phone. Free up some storage, then try again.";
