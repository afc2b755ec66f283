/** Where the wall serves the acoustic model. It is cached for good, so a new model needs a new path. */
export const MODEL_PATH = 'speech-model/v1';
