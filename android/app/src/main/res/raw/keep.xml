<?xml version="1.0" encoding="utf-8"?>
<!-- JavaScript names the notification icon at run time, which a resource shrinker cannot see. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
