export { ThresholdEditorScreen as default } from '../../../../../features/haccp/threshold-editor-screen';
