from typing import Annotated

from fastapi import Depends

from pipit.blobs.storage import BlobStorage
from pipit.dependencies import SettingsDep


async def get_blob_storage(settings: SettingsDep) -> BlobStorage:
    return BlobStorage(settings)


BlobStorageDep = Annotated[BlobStorage, Depends(get_blob_storage)]
