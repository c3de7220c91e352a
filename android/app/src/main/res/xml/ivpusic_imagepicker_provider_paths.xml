<?xml version="1.0" encoding="utf-8"?>
<!-- The photo picker and blob-util declare file providers under one authority, and Android keeps
     only one of them. This gives the picker's provider blob-util's paths, so that either serves both. -->
<paths>
    <external-path name="external_files" path="." />
    <files-path name="files-path" path="." />
    <cache-path name="cache-path" path="." />
</paths>
