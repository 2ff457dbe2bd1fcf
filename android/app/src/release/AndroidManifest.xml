<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Libraries bring this in. Billing goes through the Play Store app, so only Metro needs it. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
