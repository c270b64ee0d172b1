export { CaseDialog } from '../casework/dialogs';
export { DeviceScreen } from '../filling/device-screen';
export { FillScreen } from '../filling/fill-screen';
export { FormScreen } from '../forms/form-screen';
export * from '../encryption/tools';
