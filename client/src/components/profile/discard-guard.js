export { DiscardGuard } from '../ui/discard-guard';
