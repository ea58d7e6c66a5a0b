<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#34D399" android:endColor="#047857" />
</shape>
