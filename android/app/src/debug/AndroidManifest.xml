<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <!-- Only the dev entry hands in a notification channel. -->
    <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />
</manifest>
