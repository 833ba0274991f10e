export {
  CheckboxField,
  NumberField,
  SelectField,
  TariffField,
  TextareaField,
  TextField,
  TimestampField,
} from './fields';
export { FormDialog } from './form-dialog';
export { PhotosInput } from './photos-input';
export { PositionFields } from './position-fields';
export { ReasonButton } from './reason-button';
export { useRecordId } from './use-record-id';
export { useVersionedRecord } from './use-versioned-record';
