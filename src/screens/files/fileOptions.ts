import { optionsOf } from '../../components/options';
import { KIND_NAMES, TYPE_NAMES } from '../../content/names';
import { DISPUTE_TYPES, FILE_KINDS } from '../../domain/caseFile';

export const KIND_OPTIONS = optionsOf(FILE_KINDS, (kind) => KIND_NAMES[kind]);

export const TYPE_OPTIONS = optionsOf(DISPUTE_TYPES, (type) => TYPE_NAMES[type].full);
