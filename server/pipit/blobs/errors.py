from pipit.errors import DomainError


class BlobAccessError(DomainError):
    status_code = 403
    code = "blob_forbidden"


class BlobGoneError(DomainError):
    """Deleted blobs leave no record, so an unknown key gives this error too."""

    status_code = 410
    code = "blob_gone"

    def __init__(self) -> None:
        super().__init__("The blob is no longer available")


class BlobQuotaError(DomainError):
    status_code = 413
    code = "blob_quota_exceeded"


class BlobRangeError(DomainError):
    status_code = 416
    code = "invalid_range"


class StorageFullError(DomainError):
    status_code = 507
    code = "server_storage_full"

    def __init__(self) -> None:
        super().__init__("The server's disk is full; resume the upload later")
