// Android's Back already reaches a Modal, as onRequestClose.
export default function useCloseOnBack() {}
